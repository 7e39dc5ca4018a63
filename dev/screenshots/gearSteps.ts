import type {ScenarioContext} from './scenario';

export const LONG_ITEM_NAME =
  'ARRI Alexa Mini LF production set with cage, viewfinder and 15 mm baseplate';

export async function getItemId({api}: ScenarioContext, assetTag: string) {
  return (await api.findRecord('items', {assetTag})).id;
}

/** Draws a lens, and picks it as the photo of the open editor. */
export async function addPhoto({press, runOnDevice}: ScenarioContext) {
  await runOnDevice(async device => {
    const canvas = new OffscreenCanvas(800, 600);
    const context = canvas.getContext('2d')!;
    ['#c9b79c', '#1b1d22', '#3a3f49', '#101218', '#27496d', '#0a0d14'].forEach(
      (color, index) => {
        context.fillStyle = color;
        context.beginPath();
        context.arc(
          400,
          300,
          index === 0 ? 600 : 290 - index * 42,
          0,
          2 * Math.PI,
        );
        context.fill();
      },
    );
    const blob = await canvas.convertToBlob({type: 'image/jpeg'});
    device.photoPicker.nextPhoto = new Uint8Array(await blob.arrayBuffer());
  });
  await press('Add photo');
  await press('Take photo');
}
