interface BannerButton {
  label: string;
  onPress?: () => void;
}

/** Shows a banner in place of any earlier one, until a press. The first button is its body. */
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
