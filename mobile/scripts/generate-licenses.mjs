// Writes the list on the licenses screen from the app's direct dependencies.
import { readFileSync, writeFileSync } from 'node:fs';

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
  return { name, license, url: getRepositoryUrl(repository) };
});

writeFileSync('mobile/src/constants/licenses.json', `${JSON.stringify(licenses, null, 2)}\n`);
