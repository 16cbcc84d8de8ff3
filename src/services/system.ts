import type { Appearance } from '../theme';

/** Requests to the operating system. */
export interface SystemService {
  /** Opens Shopbell's page in the phone's Settings. */
  openSettings(): Promise<void>;
  /** Opens a web page in the in-app browser. */
  openUrl(url: string): Promise<void>;
  /**
   * Opens an OAuth consent page. Resolves to the URL under `returnUrl` at which the browser ends,
   * or to null when the owner closes it.
   */
  openAuthorizationPage(url: string, returnUrl: string): Promise<string | null>;
  /** Rejects when the phone has no mail app. */
  composeEmail(address: string): Promise<void>;
  /** Opens the phone's own dialer, which calls from the personal number. For emergencies only. */
  openPhoneDialer(number: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Applies the owner's theme choice to what the system draws, such as dialogs and sheets. */
  setAppearance(appearance: Appearance): void;
}
