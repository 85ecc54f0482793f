import { generateFonts } from './generateFonts';
import { generateImages } from './generateImages';
import { generateLookupModules } from './generateLookupModules';

async function generateAssets(): Promise<void> {
  await generateFonts();
  const renderedCount = await generateImages();
  await generateLookupModules();
  console.log(`Assets are current (${renderedCount} images rendered).`);
}

generateAssets().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
