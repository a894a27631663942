export interface LegalPage {
  title: string;
  summary: string;
  /** A paragraph under each heading. */
  sections: Readonly<Record<string, string>>;
}

export const CONTACT =
  'Use the support link on the app’s page in the App Store or Google Play, or wherever you got the app.';
