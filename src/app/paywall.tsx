export { PaywallScreen as default } from '@/features/paywall/PaywallScreen';
