/** Stands in for what the phone's own system would draw over the app. */
export function showSystemBanner(
  title: string,
  body: string,
  onTap = () => {},
) {
  document.getElementById('system-banner')?.remove();
  const banner = Object.assign(document.createElement('button'), {
    id: 'system-banner',
  });
  const heading = Object.assign(document.createElement('div'), {
    textContent: title,
  });
  heading.style.fontFamily = 'Inter-Bold';
  banner.append(heading, body);
  banner.style.cssText = `position: fixed; inset: 8px 8px auto; z-index: 99999; padding: 12px 14px;
    border: 0; border-radius: 16px; background: #23272e; color: #fff; text-align: left;
    font: 13px/18px Inter-Regular; overflow-wrap: anywhere; box-shadow: 0 8px 24px #0006; cursor: pointer`;
  banner.onclick = () => {
    banner.remove();
    onTap();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), 5000);
}
