import { emailSchema } from '../../../src/modules/auth/email';
import { signInCodeSchema } from '../../../src/modules/auth/signInCode';

describe('emailSchema', () => {
  test.each([
    'ana@example.com',
    ' Ana@Example.COM\n',
    '\u202aana@example.com\u202c',
    '\u00a0ana@example.com\u200b',
    'ａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ',
  ])('%j is ana@example.com', text => {
    expect(emailSchema.parse(text)).toBe('ana@example.com');
  });

  test.each(["o'neil+work@mail.example.co.in", 'first.last_1@example.com.br'])(
    '%s is unchanged',
    text => {
      expect(emailSchema.parse(text)).toBe(text);
    },
  );

  test.each([
    '',
    'ana',
    'ana@example',
    'ana maria@example.com',
    'ana@example.com\nbcc:bia@example.com',
    'ana@example.com,bia@example.com',
    'ana@example.com;bia@example.com',
    'Ana <ana@example.com>',
  ])('%j is refused', text => {
    expect(emailSchema.safeParse(text).success).toBe(false);
  });

  test('an address over 254 characters is refused', () => {
    expect(emailSchema.safeParse(`${'a'.repeat(243)}@example.com`).success).toBe(false);
  });
});

describe('signInCodeSchema', () => {
  test.each(['012345', ' 012 345\n', '012-345', '０１２３４５'])('%j is 012345', text => {
    expect(signInCodeSchema.parse(text)).toBe('012345');
  });

  test.each(['', '01234', '0123456', '01234a'])('%j is refused', text => {
    expect(signInCodeSchema.safeParse(text).success).toBe(false);
  });
});
