import type * as en from '../en/validation';

export const validation: typeof en.validation = {
  amount: {
    title: 'Confira o valor',
    empty: 'Digite um valor.',
    aboveHeld: 'Esta reserva não tem tudo isso.',
    aboveGoal: 'Assim a reserva passaria da meta. Guarde menos ou aumente a meta.',
    zero: 'Precisa ser maior que zero.',
    negative: 'Tire o sinal de menos.',
    tooLarge: 'Precisa ser menor que um bilhão.',
    invalidGrouping: 'Os pontos e vírgulas não batem. Tente 1234,50 ou 1234.50.',
    tooManyDecimals: 'Use no máximo duas casas decimais.',
    ambiguousSeparator: 'Isso pode significar duas coisas. Para 1,250, digite 1250 ou 1,25.',
    invalidCharacters: 'Use só números, com vírgula ou ponto para os decimais.',
  },
  hours: {
    empty: 'Digite as horas.',
    tooSmall: 'O mínimo é 0,25 hora.',
    tooLarge: 'O máximo é 24 horas. Para um trabalho mais longo, digite o valor.',
    tooManyDecimals: 'Use no máximo duas casas decimais.',
    invalidCharacters: 'Digite as horas como número, por exemplo 3,5.',
  },
  percent: {
    empty: 'Digite uma porcentagem.',
    tooManyDecimals: 'Use no máximo duas casas decimais.',
    invalidCharacters: 'Digite um número, por exemplo 12,5.',
    taxRateRange: 'Escolha uma alíquota de 0% a 60%.',
    emergencyShareRange: 'Escolha uma parte de 1% a 100%.',
  },
  name: {
    empty: 'Digite um nome.',
    tooLong: 'Use até 40 caracteres no nome.',
    archivedDuplicate: 'Uma fonte arquivada tem este nome. Restaure-a ou escolha outro nome.',
    duplicate: 'Você já usa este nome.',
  },
  note: { tooLong: 'Use até 200 caracteres na nota.' },
};
