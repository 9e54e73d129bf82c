import { expect, type Page } from '@playwright/test';
import { projectFromBytes } from '@sculpt/core/formats/project/read-project';
import { projectToBytes } from '@sculpt/core/formats/project/write-project';
import type { Project } from '@sculpt/core/project/project';

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

/** A project's card in the Gallery has the project's name. */
export const card = button;

export async function editorIsOpen(page: Page) {
  await expect(button(page, 'Back to Gallery')).toBeVisible();
}

/** From the Gallery. The Editor is up on return. */
export async function startShape(page: Page, shape: 'Cube' | 'Sphere' | 'Cylinder' | 'Plane' | 'Torus') {
  await button(page, 'New').tap();
  await page.getByRole('dialog').getByRole('button', { name: shape, exact: true }).tap();
  await editorIsOpen(page);
}

export async function openCard(page: Page, name: string) {
  await card(page, name).tap();
  await editorIsOpen(page);
}

/** Leaves the Editor, which saves. */
export async function backToGallery(page: Page) {
  await button(page, 'Back to Gallery').tap();
  await expect(button(page, 'New')).toBeVisible();
}

/** Puts files in the app's storage, as a user would with a file browser, and lets the Gallery notice. */
export async function storeFiles(page: Page, files: Record<string, Uint8Array>) {
  await expect(button(page, 'New')).toBeVisible();
  const encoded = Object.entries(files).map(([name, bytes]) => [name, Buffer.from(bytes).toString('base64')]);
  await page.evaluate(async (encoded) => {
    const opening = indexedDB.open('files');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const change = opening.result.transaction('projects', 'readwrite');
    for (const [name, text] of encoded) {
      const content = new Blob([Uint8Array.from(atob(text), (letter) => letter.charCodeAt(0))]);
      change.objectStore('projects').put({ name, content, changedAt: Date.now() });
    }
    await new Promise((resolve) => (change.oncomplete = resolve));
    opening.result.close();
    document.dispatchEvent(new Event('visibilitychange'));
  }, encoded);
}

/** Opens a project built with core, from the Gallery. Its name must be a plain one. */
export async function openBuilt(page: Page, project: Project) {
  const bytes = projectToBytes({ project, modifiedAt: project.createdAt, thumbnail: null });
  await storeFiles(page, { [`${project.name}.sculpt`]: bytes });
  await openCard(page, project.name);
}

/** Every project file in the app's storage as it is now, by file name, newest first. */
export async function storedFiles(page: Page) {
  const encoded = await page.evaluate(async () => {
    const opening = indexedDB.open('files');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const reading = opening.result.transaction('projects').objectStore('projects').getAll();
    await new Promise((resolve) => (reading.onsuccess = resolve));
    opening.result.close();
    const files: { name: string; content: Blob; changedAt: number }[] = reading.result;
    const encode = async ({ name, content }: (typeof files)[number]) => {
      const reader = new FileReader();
      reader.readAsDataURL(content);
      await new Promise((resolve) => (reader.onloadend = resolve));
      return [name, String(reader.result).split(',')[1]];
    };
    const visible = files.filter(({ name }) => !name.startsWith('.'));
    return Promise.all(visible.sort((a, b) => b.changedAt - a.changedAt).map(encode));
  });
  return new Map(encoded.map(([name, text]) => [name, new Uint8Array(Buffer.from(text, 'base64'))]));
}

/** Waits until nothing is left to save, then reads the project of that name, or the one saved last. */
export async function savedProject(page: Page, name?: string) {
  await expect(page.getByText(/^(Saving|Not saved)$/)).toHaveCount(0, { timeout: 30_000 });
  const files = await storedFiles(page);
  const [newest] = files.values();
  const bytes = name === undefined ? newest : files.get(`${name}.sculpt`);
  if (!bytes) throw new Error(`No such project among: ${[...files.keys()].join(', ')}`);
  return projectFromBytes(bytes).project;
}
