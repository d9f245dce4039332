// This build of PDF.js includes its worker, which Metro could not serve as a separate script.
import { getDocument } from 'unpdf/pdfjs';

const RENDER_SCALE = 2;

export async function renderPdfPages(uri: string, password?: string): Promise<HTMLCanvasElement[]> {
  const response = await fetch(uri);
  const loadingTask = getDocument({ data: await response.arrayBuffer(), password });
  try {
    const pdf = await loadingTask.promise;
    const canvases: HTMLCanvasElement[] = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      const page = await pdf.getPage(pageNumber);
      const viewport = page.getViewport({ scale: RENDER_SCALE });
      const canvas = document.createElement('canvas');
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 10px';
      await page.render({ canvas, viewport }).promise;
      canvases.push(canvas);
    }
    return canvases;
  } finally {
    await loadingTask.destroy();
  }
}
