import { AppError } from '../domain/AppError';
import { describeError } from './describeError';
import { getTranslator } from './index';

const t = getTranslator('en');

it("shows the message of an error's code instead of its technical message", () => {
  const error = new AppError('fileTooLarge', 'sizeBytes must be at most 1');

  expect(describeError(t, error)).toBe('The file is larger than 50 MB');
});

it.each(['A&B <改訂>.pdf', '{{name}} $t(common.ok) $&.pdf'])(
  'inserts the file name %s as plain text',
  name => {
    const error = new AppError('attachmentMissing', '', { details: { name } });

    expect(describeError(t, error)).toContain(`“${name}” is no longer`);
  },
);

it.each(['en', 'ja'])('states both sizes of a shortage in %s', language => {
  const error = new AppError('insufficientSpace', '', {
    details: { requiredBytes: 3 * 1024 ** 3, freeBytes: 20 * 1024 ** 2 },
  });

  const text = describeError(getTranslator(language), error);

  expect(text).toContain('3 GB');
  expect(text).toContain('20 MB');
});

it('quotes a native error, whose code is not one of ours', () => {
  const error = Object.assign(new Error('disk I/O error'), { code: 'EIO' });

  expect(describeError(t, error)).toBe(
    'The device reported “disk I/O error”. Try again.',
  );
});
