import { deriveSoundName, resolveExtension } from './soundFileType';

function resolveFileExtension(content: string, name: string, mimeType: string | null = null) {
  const bytes = Buffer.from(content, 'latin1');
  const reader = {
    sizeBytes: bytes.length,
    read: async (offset: number, length: number) => bytes.subarray(offset, offset + length),
    close: () => undefined,
  };
  return resolveExtension(reader, { uri: 'file:///cache/picked', name, mimeType });
}

const ID3_TAG = `ID3\x04\0\0\0\0\x01\x02${'\0'.repeat(130)}`;

describe('resolveExtension', () => {
  it.each([
    ['wav', 'RIFF\n\0\0\0WAVEfmt '],
    ['m4a', '\0\0\0\x1cftypM4A '],
    ['3gp', '\0\0\0\x18ftyp3gp4'],
    ['ogg', 'OggS\0\x02'],
    ['flac', 'fLaC\0\0'],
    ['aiff', 'FORM\0\0\0\0AIFF'],
    ['aac', '\xff\xf1\x50\x80'],
    ['mp3', '\xff\xfb\x90\x64'],
  ])('recognizes %s content under a wrong extension', async (expected, content) => {
    expect(await resolveFileExtension(content, 'sound.caf', 'audio/x-caf')).toBe(expected);
  });

  it('reads the signature behind an ID3 tag', async () => {
    expect(await resolveFileExtension(`${ID3_TAG}\xff\xf1\x50\x80`, 'sound.mp3')).toBe('aac');
  });

  it('uses the name when an ID3 tag extends beyond the file', async () => {
    expect(await resolveFileExtension(ID3_TAG.slice(0, 20), 'sound.aac')).toBe('aac');
  });

  it('converts an upper-case extension to lower case', async () => {
    expect(await resolveFileExtension('unknown', 'SOUND.WAV')).toBe('wav');
  });

  it.each([
    ['application/ogg', 'ogg'],
    ['audio/x-m4a', 'm4a'],
    ['audio/vnd.wave', 'wav'],
    ['application/octet-stream', 'mp3'],
  ])('resolves the MIME type %s to %s when the name has no extension', async (mimeType, expected) => {
    expect(await resolveFileExtension('unknown', 'sound', mimeType)).toBe(expected);
  });
});

describe('deriveSoundName', () => {
  it.each([
    ['Gong.mp3', 'Gong'],
    ['GONG.OPUS', 'GONG'],
    ['Gong', 'Gong'],
    ['Mr. Blue v1.2', 'Mr. Blue v1.2'],
    ['100% #1 🎵 朝の音.m4a', '100% #1 🎵 朝の音'],
    [' two\n lines .wav', 'two lines'],
    ['.mp3', ''],
  ])('turns %j into %j', (fileName, expected) => {
    expect(deriveSoundName(fileName)).toBe(expected);
  });

  it('shortens to 40 code points without splitting an emoji', () => {
    expect(deriveSoundName(`a${'🎵'.repeat(50)}.mp3`)).toBe(`a${'🎵'.repeat(39)}`);
  });

  it('composes a decomposed accent', () => {
    expect(deriveSoundName('Cafe\u0301.mp3')).toBe('Caf\u00e9');
  });
});
