import {
  buildPreview,
  createBuildDirectory,
} from '../../dev/preview/server/buildPreview';

/** Builds the preview once for all workers. */
export default async function setUpRun(): Promise<void> {
  process.env.PREVIEW_BUILD_DIRECTORY = createBuildDirectory();
  await buildPreview(process.env.PREVIEW_BUILD_DIRECTORY);
}
