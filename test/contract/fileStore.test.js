import { IMPLEMENTATIONS } from './implementations';

const SHA256_OF_ABC =
  'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

describe.each(IMPLEMENTATIONS)('%s fileStore', (_name, implementation) => {
  const { fileStore, createPickedFile } = implementation;

  beforeEach(async () => {
    await fileStore.createDirectory('data');
    await fileStore.writeText('data/a.txt', 'abc');
  });

  it('has no root until it is created', async () => {
    expect(await fileStore.hasPath('cache')).toBe(false);
  });

  it('creates missing parent directories', async () => {
    await fileStore.createDirectory('cache/exports/1');

    expect(await fileStore.hasPath('cache/exports/1')).toBe(true);
  });

  it('keeps the content of a directory that is created again', async () => {
    await fileStore.createDirectory('data');

    expect(await fileStore.readText('data/a.txt')).toBe('abc');
  });

  it('lists a file with its size', async () => {
    expect(await fileStore.listDirectory('data')).toEqual([
      { name: 'a.txt', isDirectory: false, sizeBytes: 3 },
    ]);
  });

  it('lists a subdirectory without its content', async () => {
    await fileStore.createDirectory('cache/exports/1');

    expect(await fileStore.listDirectory('cache')).toMatchObject([
      { name: 'exports', isDirectory: true },
    ]);
  });

  it('lists a missing directory as empty', async () => {
    expect(await fileStore.listDirectory('data/missing')).toEqual([]);
  });

  it.each(['', '\uFEFF見積書 𠮷田 🤝\r\n'])(
    'reads back the text %j',
    async text => {
      await fileStore.writeText('data/b.txt', text);

      expect(await fileStore.readText('data/b.txt')).toBe(text);
    },
  );

  it('replaces the whole of a longer file', async () => {
    await fileStore.writeText('data/a.txt', 'x');

    expect(await fileStore.readText('data/a.txt')).toBe('x');
  });

  it('appends text', async () => {
    await fileStore.appendText('data/a.txt', '円');

    expect(await fileStore.readText('data/a.txt')).toBe('abc円');
  });

  it('creates a missing file on append', async () => {
    await fileStore.appendText('data/b.txt', '円');

    expect(await fileStore.readText('data/b.txt')).toBe('円');
  });

  it('writes the decoded bytes of base64', async () => {
    await fileStore.writeBase64('data/b.txt', '5YaG');

    expect(await fileStore.readText('data/b.txt')).toBe('円');
  });

  it('measures a file in bytes', async () => {
    await fileStore.writeText('data/b.txt', '見積');

    expect(await fileStore.getFileSize('data/b.txt')).toBe(6);
  });

  it('hashes a file with SHA-256', async () => {
    expect(await fileStore.hashFile('data/a.txt')).toBe(SHA256_OF_ABC);
  });

  it.each(['readText', 'getFileSize', 'hashFile'])(
    'rejects %s of a missing file',
    async methodName => {
      await expect(fileStore[methodName]('data/b.txt')).rejects.toBeDefined();
    },
  );

  describe.each([
    ['copyFile', true],
    ['moveFile', false],
  ])('%s', (methodName, keepsSource) => {
    it('writes the destination in another root', async () => {
      await fileStore.createDirectory('cache');

      await fileStore[methodName]('data/a.txt', 'cache/b.txt');

      expect(await fileStore.readText('cache/b.txt')).toBe('abc');
    });

    it(`${keepsSource ? 'keeps' : 'removes'} the source`, async () => {
      await fileStore[methodName]('data/a.txt', 'data/b.txt');

      expect(await fileStore.hasPath('data/a.txt')).toBe(keepsSource);
    });

    it('does not overwrite the destination', async () => {
      await fileStore.writeText('data/b.txt', 'original');

      const result = fileStore[methodName]('data/a.txt', 'data/b.txt');

      await expect(result).rejects.toThrow('already exists');
      expect(await fileStore.readText('data/b.txt')).toBe('original');
    });

    it('rejects a destination in a missing directory', async () => {
      const result = fileStore[methodName]('data/a.txt', 'data/missing/b.txt');

      await expect(result).rejects.toBeDefined();
    });
  });

  it.each(['quote.pdf', '見積書 (改訂).pdf', '10% #2 a%20b.pdf'])(
    'imports the picked file %s',
    async name => {
      await fileStore.importFile(createPickedFile(name, 'quote'), 'data/b.pdf');

      expect(await fileStore.readText('data/b.pdf')).toBe('quote');
    },
  );

  it('imports an empty file', async () => {
    await fileStore.importFile(createPickedFile('empty.txt', ''), 'data/b.txt');

    expect(await fileStore.getFileSize('data/b.txt')).toBe(0);
  });

  it('does not import over an existing file', async () => {
    const uri = createPickedFile('quote.txt', 'quote');

    await expect(fileStore.importFile(uri, 'data/a.txt')).rejects.toThrow(
      'already exists',
    );
  });

  it('deletes a directory with its content', async () => {
    await fileStore.deletePath('data');

    expect(await fileStore.hasPath('data')).toBe(false);
  });

  it('accepts the deletion of a missing path', async () => {
    await expect(fileStore.deletePath('cache')).resolves.toBeUndefined();
  });

  it.each([
    'other/a.txt',
    '/data/a.txt',
    'data/../a.txt',
    'data//a.txt',
    'data/見積.txt',
    'cache/a#b',
    'cache/a%b',
    'cache/a:b',
    'cache/a?b',
  ])('rejects the path %s', async path => {
    await expect(fileStore.hasPath(path)).rejects.toThrow('path must be');
  });

  it('reports the free space', async () => {
    expect(await fileStore.getFreeBytes()).toBeGreaterThan(0);
  });
});
