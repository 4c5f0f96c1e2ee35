import type * as en from '../en/csvExport';

export const csvExport: typeof en.csvExport = {
  title: 'Exportar histórico',
  subtitle: 'Tudo, em um arquivo CSV para planilha',
  preparing: 'Preparando seu arquivo',
  failure: {
    title: 'A exportação não terminou',
    message:
      'Seus registros não mudaram. Se o celular estiver cheio, libere espaço e tente de novo.',
  },
  yes: 'Sim',
  columns: {
    date: 'Data',
    type: 'Tipo',
    amount: 'Valor',
    currency: 'Moeda',
    stream: 'Fonte',
    category: 'Categoria',
    note: 'Nota',
    hours: 'Horas',
    tax: 'Reserva de imposto',
    emergency: 'Reserva de emergência',
    alreadyInBalance: 'Já no saldo',
  },
  types: {
    payment: 'Recebimento',
    expense: 'Despesa',
    openingBalance: 'Saldo inicial',
    taxRelease: 'Imposto pago',
    emergencyRelease: 'Uso da reserva de emergência',
    balanceAdjustment: 'Ajuste de saldo',
    taxAdjustment: 'Ajuste da reserva de imposto',
    emergencyAdjustment: 'Ajuste da reserva de emergência',
  },
};
