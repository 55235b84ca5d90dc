/** The demo archive's pictures, drawn on a browser canvas. */
import type { DemoPictures } from '../demo/archive';

type Canvas = OffscreenCanvasRenderingContext2D;

const WIDTH = 1200;
const HEIGHT = 900;

async function drawJpeg(background: string, draw: (canvas: Canvas) => void): Promise<Uint8Array> {
  const surface = new OffscreenCanvas(WIDTH, HEIGHT);
  const canvas = surface.getContext('2d');
  if (!canvas) throw new Error('OffscreenCanvas has no 2d context');
  canvas.fillStyle = background;
  canvas.fillRect(0, 0, WIDTH, HEIGHT);
  draw(canvas);
  const blob = await surface.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  return new Uint8Array(await blob.arrayBuffer());
}

function drawNameplate(brand: string, rows: [string, string][]): Promise<Uint8Array> {
  return drawJpeg('#59636e', (canvas) => {
    const metal = canvas.createLinearGradient(0, 0, WIDTH, HEIGHT);
    metal.addColorStop(0, '#f1f3f5');
    metal.addColorStop(1, '#b4bcc4');
    canvas.fillStyle = metal;
    canvas.roundRect(190, 90, 820, 720, 28);
    canvas.fill();
    canvas.fillStyle = '#17324d';
    canvas.fillRect(230, 130, 740, 130);
    rows.forEach(([name, value], index) => {
      const y = 345 + index * 80;
      canvas.font = '32px sans-serif';
      canvas.fillText(name, 240, y);
      canvas.font = 'bold 42px monospace';
      canvas.fillText(value, 540, y);
      canvas.fillRect(230, y + 22, 740, 2);
    });
    canvas.fillStyle = '#f1f3f5';
    canvas.font = 'bold 76px sans-serif';
    canvas.fillText(brand.toUpperCase(), 265, 222);
  });
}

function drawFloorPlan(): Promise<Uint8Array> {
  const rooms = [
    { name: 'Shop', x: 110, y: 470, width: 980, height: 330, fill: '#ffffff' },
    { name: 'Cold room', x: 110, y: 100, width: 380, height: 370, fill: '#cfe6fa' },
    { name: 'Preparation', x: 490, y: 100, width: 350, height: 370, fill: '#ffffff' },
    { name: 'Yard', x: 840, y: 100, width: 250, height: 370, fill: '#e4ead9' },
    { name: 'Display counter', x: 320, y: 510, width: 560, height: 90, fill: '#cfe6fa' },
  ];
  return drawJpeg('#f3efe6', (canvas) => {
    canvas.lineWidth = 10;
    canvas.strokeStyle = '#26384a';
    canvas.font = '40px sans-serif';
    canvas.textAlign = 'center';
    canvas.textBaseline = 'middle';
    for (const { name, x, y, width, height, fill } of rooms) {
      canvas.fillStyle = fill;
      canvas.fillRect(x, y, width, height);
      canvas.strokeRect(x, y, width, height);
      canvas.fillStyle = '#26384a';
      canvas.fillText(name, x + width / 2, y + height / 2 + (name === 'Shop' ? 60 : 0));
    }
  });
}

function drawLogo(): Promise<Uint8Array> {
  return drawJpeg('#0E7490', (canvas) => {
    canvas.fillStyle = '#FFFFFF';
    canvas.font = `bold ${HEIGHT * 0.5}px sans-serif`;
    canvas.textAlign = 'center';
    canvas.textBaseline = 'middle';
    canvas.fillText('FSE', WIDTH / 2, HEIGHT * 0.53);
  });
}

export async function drawDemoPictures(): Promise<DemoPictures> {
  return {
    floorPlan: await drawFloorPlan(),
    logo: await drawLogo(),
    nameplate: await drawNameplate('Nordfrost', [
      ['Model', 'CU-240'],
      ['Serial no.', '24A0071938'],
      ['Refrigerant', 'R-448A'],
      ['Charge', '12.0 kg'],
      ['Supply', '400 V 3~ 50 Hz'],
      ['PS high / low', '28 / 19 bar'],
    ]),
  };
}
