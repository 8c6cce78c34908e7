const PRODUCT_COLORS = ['#F43F5E', '#F59E0B', '#10B981', '#818CF8', '#38BDF8'];

/** Draws a vending machine with random products and returns it as a JPEG data URL. */
export function drawMachinePhoto(): string {
  const canvas = Object.assign(document.createElement('canvas'), {width: 1200, height: 1600});
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;

  function drawBox(color: string, x: number, y: number, width: number, height: number): void {
    context.fillStyle = color;
    context.beginPath();
    context.roundRect(x, y, width, height, 24);
    context.fill();
  }

  drawBox('#CBD5E1', -24, -24, 1248, 1648);
  drawBox('#1E293B', 140, 120, 920, 1400);
  drawBox('#0F172A', 190, 180, 640, 1060);
  drawBox('#475569', 190, 1300, 640, 140);
  drawBox('#38BDF8', 880, 260, 130, 90);
  for (let index = 0; index < 25; index++) {
    const color = PRODUCT_COLORS[Math.floor(Math.random() * 6)] ?? '#1E293B';
    drawBox(color, 222 + (index % 5) * 120, 220 + Math.floor(index / 5) * 204, 96, 160);
  }
  return canvas.toDataURL('image/jpeg', 0.6);
}
