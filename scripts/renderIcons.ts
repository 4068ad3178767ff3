import { LIGHT_COLORS } from '@/theme/colors';
import { LOGO } from '@/theme/logo';

import { launchChromium } from './chromium';

interface IconSpec {
  fileName: string;
  sizePx: number;
  /** The logo's share of the image's width. */
  logoScale: number;
  background?: string;
  /** Android tints these icons, so they are white with the hands cut out. */
  isMonochrome?: boolean;
}

const ICONS: IconSpec[] = [
  { fileName: 'icon.png', sizePx: 1024, logoScale: 0.72, background: LIGHT_COLORS.background },
  { fileName: 'adaptive-icon.png', sizePx: 1024, logoScale: 0.5 },
  { fileName: 'monochrome-icon.png', sizePx: 1024, logoScale: 0.5, isMonochrome: true },
  { fileName: 'splash-icon.png', sizePx: 1024, logoScale: 0.8 },
  { fileName: 'notification-icon.png', sizePx: 96, logoScale: 1, isMonochrome: true },
];

function createSvg({ logoScale, background = 'none', isMonochrome }: IconSpec): string {
  const extent = LOGO.size / logoScale;
  const origin = (LOGO.size - extent) / 2;
  const jar = `d="${LOGO.lidPath}${LOGO.jarPath}"`;
  const hands = `d="${LOGO.handsPath}" fill="none" stroke-width="${LOGO.handsWidth}" stroke-linecap="round" stroke-linejoin="round"`;
  const shapes = isMonochrome
    ? `<mask id="cutout"><path ${jar} fill="white"/><path ${hands} stroke="black"/></mask>
       <path ${jar} fill="white" mask="url(#cutout)"/>`
    : `<linearGradient id="accent" x1="0" y1="1" x2="1" y2="0">
         <stop stop-color="${LIGHT_COLORS.accent}"/><stop offset="1" stop-color="${LIGHT_COLORS.accentEnd}"/>
       </linearGradient>
       <path ${jar} fill="url(#accent)"/><path ${hands} stroke="white"/>`;
  return `<svg viewBox="${origin} ${origin} ${extent} ${extent}" style="position:fixed;inset:0;background:${background}">${shapes}</svg>`;
}

async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.sizePx, height: icon.sizePx } });
    await page.setContent(createSvg(icon));
    await page.screenshot({ path: `assets/${icon.fileName}`, omitBackground: !icon.background });
  }
  await browser.close();
}

void renderIcons();
