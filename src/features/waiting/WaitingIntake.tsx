export function WaitingIntake(): null {
  return null;
}
