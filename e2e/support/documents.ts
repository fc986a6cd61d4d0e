import { createCanvas, loadImage } from '@napi-rs/canvas';
import { expect, type Page } from '@playwright/test';
import jsQR from 'jsqr';
import { extractText, renderPageAsImage } from 'unpdf';

async function decodeQr(png: Buffer) {
  const image = await loadImage(png);
  const { width, height } = image;
  const canvas = createCanvas(width, height).getContext('2d');
  canvas.drawImage(image, 0, 0);
  return jsQR(canvas.getImageData(0, 0, width, height).data, width, height)?.data;
}

/** What a scanner pointed at the certificate on screen reads. It needs a phone's pixel density. */
export async function scanScreen(page: Page) {
  return decodeQr(await page.getByRole('img', { name: /QR/ }).screenshot());
}

/** Presses a button that prints, and reads the PDF that the print dialog would save. */
export async function readSharedPdf(page: Page, button: string) {
  await page.getByRole('button', { name: button }).click();
  const frame = page.locator('iframe[srcdoc]');
  await expect(frame).toBeAttached();
  const paper = await page.context().newPage();
  const markup = (await frame.getAttribute('srcdoc'))!;
  await paper.route('**/paper', (route) =>
    route.fulfill({ contentType: 'text/html', body: markup }),
  );
  await paper.goto('/paper');
  await paper.evaluate(() => document.fonts.ready);
  const pdf = await paper.pdf({ preferCSSPageSize: true });
  await paper.close();
  const { text } = await extractText(new Uint8Array(pdf), { mergePages: true });
  const canvasImport = () => import('@napi-rs/canvas');
  const picture = await renderPageAsImage(new Uint8Array(pdf), 1, { canvasImport, scale: 3 });
  return { text, qr: await decodeQr(Buffer.from(picture)) };
}
