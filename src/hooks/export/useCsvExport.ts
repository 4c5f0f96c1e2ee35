import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createCsvLabels } from '../../i18n/csvLabels';
import { generateCsv } from '../../modules/export/generateCsv';
import { runSlicedTask } from '../../store/account/runSlicedTask';
import { useAccount } from '../account/useAccount';
import { useServices } from '../app/useServices';
import { useToday } from '../app/useToday';
import { useDialogs } from '../overlays/useDialogs';

interface CsvExport {
  /** From 0 to 1; null while no export is running. */
  progress: number | null;
  exportCsv(): Promise<void>;
}

/** Builds the CSV file and opens the share sheet. Leaving the screen cancels it. */
export function useCsvExport(): CsvExport {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { fileSharing, locale } = useServices();
  const { showMessage } = useDialogs();
  const today = useToday();
  const [progress, setProgress] = useState<number | null>(null);
  const runningExport = useRef<AbortController | null>(null);
  useEffect(() => () => runningExport.current?.abort(), []);

  async function buildCsv(signal: AbortSignal): Promise<string | null> {
    const ledger = store.getLedger();
    const task = generateCsv(ledger, createCsvLabels(t), locale.languageTags[0]);
    const csv = await runSlicedTask(task, { signal, onProgress: setProgress });
    await store.waitUntilReady();
    // An entry that a sync moved or a rebuild recovered meanwhile could be missing or repeated.
    return store.getLedger().months === ledger.months ? csv : buildCsv(signal);
  }

  async function exportCsv(): Promise<void> {
    if (runningExport.current) return;
    runningExport.current = new AbortController();
    setProgress(0);
    try {
      const csv = await buildCsv(runningExport.current.signal);
      if (csv === null) return;
      setProgress(1);
      await fileSharing.shareCsv(`tideover-${today}.csv`, csv);
    } catch {
      void showMessage({
        title: t('csvExport.failure.title'),
        message: t('csvExport.failure.message'),
      });
    } finally {
      runningExport.current = null;
      setProgress(null);
    }
  }

  return { progress, exportCsv };
}
