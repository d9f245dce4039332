// Construction site pictures of 1200 x 900 px, drawn as SVG.
import { range } from 'es-toolkit';
import sharp from 'sharp';

function drawBox(x: number, y: number, width: number, height: number, color: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${color}"/>`;
}

function drawLine(path: string, width: number, color: string): string {
  return `<path d="${path}" stroke="${color}" stroke-width="${width}" fill="none"/>`;
}

function drawShape(path: string, color: string): string {
  return `<path d="${path}" fill="${color}"/>`;
}

function drawRepeated(count: number, drawItem: (index: number) => string): string {
  return range(count).map(drawItem).join('');
}

function drawSkyline(horizonY: number): string {
  const towers = drawRepeated(12, (index) => {
    const height = 70 + ((index * 53) % 130);
    return drawBox(index * 104, horizonY - height, 82, height, '#A3BBD0');
  });
  return drawBox(0, 0, 1200, 900, '#C5E0F5') + towers;
}

function drawCone(x: number, y: number): string {
  return (
    drawShape(`M${x} ${y}l45 -170h20l45 170h20v16h-150v-16z`, '#EE6425') +
    drawShape(`M${x + 19} ${y - 70}l10 -40h52l10 40z`, 'white')
  );
}

const PICTURES = {
  tower: [
    drawSkyline(800),
    drawBox(150, 290, 540, 520, '#A9ADB2'),
    drawRepeated(30, (index) =>
      drawBox(175 + (index % 5) * 102, 315 + Math.floor(index / 5) * 80, 80, 56, '#4B525C'),
    ),
    drawBox(138, 255, 564, 135, '#1F7A8CD0'),
    drawRepeated(19, (index) => drawLine(`M${150 + index * 30} 205v50`, 4, '#74462C')),
    drawLine('M880 800V60h44v740M330 130h800v32H330zM902 30L420 130M902 30l210 100', 8, '#E3A21A'),
    drawRepeated(16, (index) =>
      drawLine(
        `M880 ${162 + index * 40}l44 20l-44 20M${330 + index * 50} 162l25 -32l25 32`,
        4,
        '#E3A21A',
      ),
    ),
    drawLine('M780 162v240l-45 50h90l-45 -50', 3, '#333'),
    drawBox(720, 450, 120, 22, '#74462C'),
    drawBox(0, 770, 1200, 130, '#F1F3F4'),
    drawBox(0, 810, 1200, 22, '#2B62B8'),
  ],
  rebar: [
    drawSkyline(270),
    drawBox(0, 270, 1200, 630, '#CFA868'),
    drawRepeated(41, (index) =>
      drawLine(`M${index * 30} 270L${index * 100 - 1400} 900`, 6, '#5B4033'),
    ),
    drawRepeated(15, (index) =>
      drawLine(`M0 ${278 + index * index * 3}h1200`, 3 + index / 2, '#74503B'),
    ),
    drawRepeated(4, (index) => drawLine(`M${820 + index * 42} 90v560`, 10, '#43322B')),
    drawRepeated(8, (index) => drawLine(`M810 ${190 + index * 60}h146`, 7, '#2F2622')),
  ],
  formwork: [
    drawSkyline(260),
    drawBox(0, 220, 1200, 580, '#6D2F22'),
    drawRepeated(32, (index) =>
      drawBox(
        8 + (index % 8) * 150,
        230 + Math.floor(index / 8) * 142,
        134,
        132,
        index % 3 ? '#DDAE4C' : '#CB9739',
      ),
    ),
    drawLine('M0 350h1200M0 372h1200M0 630h1200M0 652h1200', 14, '#C9CED4'),
    drawBox(0, 800, 1200, 100, '#94979B'),
    drawRepeated(3, (index) => drawLine(`M${260 + index * 400} 360l-130 520`, 18, '#6F7B88')),
  ],
  opening: [
    drawBox(0, 0, 1200, 900, '#B4B6B8'),
    drawBox(0, 0, 1200, 330, '#8B8F95'),
    drawRepeated(3, (index) => drawBox(110 + index * 370, 50, 240, 180, '#C5E0F5')),
    drawShape('M420 460h380l110 260H320z', '#20242B'),
    drawShape('M420 460h380l17 40H405z', '#666B72'),
    drawShape('M760 560l330 -50l90 210l-350 80z', '#CFA868'),
    drawCone(130, 760),
    drawCone(880, 470),
  ],
  brickWall: [
    drawBox(0, 0, 1200, 900, '#D6D2CA'),
    drawRepeated(108, (index) => {
      const row = Math.floor(index / 9);
      return drawBox(
        (index % 9) * 150 - (row % 2) * 75,
        row * 64,
        142,
        56,
        index % 4 ? '#AC5A3E' : '#93482F',
      );
    }),
    drawBox(620, 150, 420, 380, '#C5E0F5'),
    drawLine('M620 150h420v380H620zM830 150v380', 18, '#2E333A'),
    drawBox(0, 768, 1200, 132, '#9C9EA1'),
    drawLine(
      'M180 850l80 -500h90l80 500M244 450h122M228 550h154M212 650h186M196 750h218',
      16,
      '#E1E5E9',
    ),
  ],
};

export type SitePictureName = keyof typeof PICTURES;

export function drawSitePicture(name: SitePictureName): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">${PICTURES[name].join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
