interface BannerButton {
  label: string;
  onPress?: () => void;
}

/** Covers any earlier banner until a press or `durationMs`. The first button is the body. */
export function showSystemBanner(buttons: readonly BannerButton[], durationMs: number): void {
  const banner = document.createElement('div');
  for (const { label, onPress } of buttons) {
    const button = banner.appendChild(document.createElement('button'));
    button.textContent = label;
    button.addEventListener('click', () => {
      banner.remove();
      onPress?.();
    });
  }
  document.getElementById('system-banners')?.append(banner);
  setTimeout(() => banner.remove(), durationMs);
}
