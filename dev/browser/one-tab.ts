import { PALETTES } from "@/theme/tokens";

/** Long enough for a reload to let go of the lock. */
const NOTICE_DELAY_MS = 400;

/** Each tab holds the whole document in memory, so a second one waits until the first has closed. */
export function waitForOtherTabs(workspaceName: string): Promise<void> {
  const notice = document.createElement("p");
  notice.role = "alert";
  notice.textContent = "Duskwork is open in another tab. Close that one, and this one takes over.";
  notice.style.cssText = `position: fixed; inset: 0; margin: 0; padding: 32px; display: grid; place-items: center;
    text-align: center; font: 18px system-ui; color: ${PALETTES.dark.text}; background: ${PALETTES.dark.tabBar}`;
  const timer = setTimeout(() => document.body.append(notice), NOTICE_DELAY_MS);

  return new Promise((resolve) => {
    void navigator.locks.request(`duskwork ${workspaceName}`, () => {
      clearTimeout(timer);
      notice.remove();
      resolve();
      return new Promise(() => undefined); // Held for as long as the tab lives.
    });
  });
}
