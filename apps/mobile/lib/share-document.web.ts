import { NotoSansArmenian_400Regular } from '@expo-google-fonts/noto-sans-armenian/400Regular';
import { Asset } from 'expo-asset';
import type { Printable } from './shared-files';

let printFrame: HTMLIFrameElement | undefined;

/** Some browsers return from `print` with the dialog still open, so the frame outlives the call. */
export async function forgetSharedFiles(): Promise<void> {
  printFrame?.remove();
}

/** A browser makes PDFs only through its print dialog. */
export async function shareDocument(content: Printable): Promise<void> {
  await forgetSharedFiles();
  const frame = document.createElement('iframe');
  printFrame = frame;
  frame.ariaHidden = 'true';
  frame.style.cssText = 'position: fixed; visibility: hidden';
  frame.srcdoc = content.render(Asset.fromModule(NotoSansArmenian_400Regular).uri);
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  await frame.contentDocument?.fonts.ready;
  frame.contentWindow?.print();
}
