/** In the project, where both CLIs may read without asking. */
export const IMAGES_DIRECTORY = '.paguro';

/** Relative to the project: Codex drops an image whose path has a comma. */
export function getRemoteImagePath(chatId: string, imageName: string): string {
  return `${IMAGES_DIRECTORY}/${chatId}/${imageName}`;
}

/** A chat's `projectPath` as an argument for `cd` in the home directory. */
export function toHomeRelativePath(projectPath: string): string {
  return projectPath.startsWith('/')
    ? projectPath
    : `./${projectPath.replace(/^~(\/|$)/, '')}`;
}
