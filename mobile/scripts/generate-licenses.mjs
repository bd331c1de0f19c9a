// Writes the list on the licenses screen from the app's direct dependencies.
import { readFileSync, writeFileSync } from 'node:fs';

// The app ships these packages' font and image files, so it also ships their license texts.
const LICENSE_TEXT_PATHS = {
  pretendard: 'node_modules/pretendard/dist/LICENSE.txt',
  // The package contains no license file.
  '@lobehub/fluent-emoji-3d': 'mobile/assets/fluent-emoji-license.txt',
};

/** Removes line breaks within a paragraph and horizontal rules, so that the text wraps. */
function readLicenseText(filePath) {
  return readFileSync(filePath, 'utf8')
    .replace(/^-+$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' '))
    .join('\n\n');
}

function readManifest(directory) {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
}

/** Accepts a Git URL or the "owner/name" shorthand. */
function getRepositoryUrl(repository) {
  const [, repositoryPath] = /(?:github\.com[/:]|^)([\w-]+\/[\w-]+)/.exec(
    repository.url ?? repository,
  );
  return `https://github.com/${repositoryPath}`;
}

const licenses = Object.keys(readManifest('mobile').dependencies).map((name) => {
  const { license, repository } = readManifest(`node_modules/${name}`);
  const text = name in LICENSE_TEXT_PATHS ? readLicenseText(LICENSE_TEXT_PATHS[name]) : undefined;
  return { name, license, url: getRepositoryUrl(repository), text };
});

writeFileSync('mobile/src/constants/licenses.json', `${JSON.stringify(licenses, null, 2)}\n`);
