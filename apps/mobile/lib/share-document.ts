import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Printable } from './shared-files';

const A4_POINTS = { width: 595, height: 842 };
/** iOS ignores the margins of `@page`. */
const MARGIN_POINTS = { top: 51, right: 51, bottom: 51, left: 51 };

/** Long enough for the share sheet to open, or to fail to. */
const SHEET_OPENS_MS = 1000;

function sharedFolder(): Directory {
  return new Directory(Paths.cache, 'shared');
}

/** The receiving app may read a file late, so it stays until the next share or the sign-out. */
export async function forgetSharedFiles(): Promise<void> {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}

async function placeFor(fileName: string): Promise<File> {
  await forgetSharedFiles();
  const folder = sharedFolder();
  folder.create();
  return new File(folder, fileName.replace(/[^\w.-]+/g, '-'));
}

/** Makes a PDF and opens the share sheet. It needs no connection. */
export async function shareDocument(content: Printable): Promise<void> {
  const html = content.render();
  const printed = await printToFileAsync({ html, ...A4_POINTS, margins: MARGIN_POINTS });
  const file = await placeFor(`${content.fileName}.pdf`);
  new File(printed.uri).move(file);
  const dialogTitle = content.title;
  const options = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle };
  // On iOS `shareAsync` never settles once an action, such as Print, has been cancelled.
  const hasOpened = new Promise((resolve) => setTimeout(resolve, SHEET_OPENS_MS));
  await Promise.race([shareAsync(file.uri, options), hasOpened]);
}
