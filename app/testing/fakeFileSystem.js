// The fs library's calls on a real temporary folder. Like the library, it takes
// paths literally, with no percent-decoding.
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const root = fs.mkdtempSync(path.join(os.tmpdir(), 'kith-phone-'));
globalThis.foldersToRemove.push(root);

module.exports = {
  DocumentDirectoryPath: `${root}/Documents`,
  CachesDirectoryPath: `${root}/Caches`,
  LibraryDirectoryPath: `${root}/Library`,
  TemporaryDirectoryPath: `${root}/tmp`,
  exists: async file => fs.existsSync(file),
  mkdir: jest.fn(
    async folder => void fs.mkdirSync(folder, { recursive: true }),
  ),
  stat: async file => ({ size: fs.statSync(file).size }),
  unlink: async file => fs.rmSync(file, { recursive: true }),
  copyFile: async (from, to) => fs.copyFileSync(from, to),
  moveFile: async (from, to) => fs.renameSync(from, to),
  read: jest.fn(async (file, length, position, encoding) =>
    fs
      .readFileSync(file)
      .subarray(position, position + length)
      .toString(encoding),
  ),
  readdir: async folder =>
    fs.existsSync(folder) ? fs.readdirSync(folder) : [],
  writeFile: async (file, text, encoding) =>
    fs.writeFileSync(file, text, encoding),
  write: async (file, text, position, encoding) => {
    const fd = fs.openSync(file, 'r+');
    fs.writeSync(fd, text, position, encoding);
    fs.closeSync(fd);
  },
  readDir: async folder =>
    fs.readdirSync(folder).map(name => fs.statSync(`${folder}/${name}`)),
  touch: async (file, time) => fs.utimesSync(file, time, time),
  appendFile: async (file, text, encoding) =>
    fs.appendFileSync(file, text, encoding),
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
};
