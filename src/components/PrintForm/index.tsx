import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getDefaultPaperSize,
  PAPER_SIZES,
  PRINT_LAYOUTS,
  type PrintLayout,
} from '../../domain/print';
import type { BoardWithItems } from '../../domain/types';
import { useLayout } from '../../hooks/useLayout';
import { useFileSender } from '../../hooks/useFileSender';
import { useServices } from '../../hooks/useServices';
import { createPrintDocument } from '../../services/print/printDocument';
import { AppText } from '../AppText';
import { PrintPreview } from '../PrintPreview';
import { Section } from '../Section';
import { SegmentedControl } from '../SegmentedControl';
import { SendButtons } from '../SendButtons';
import { SummaryScreen } from '../SummaryScreen';

interface PrintFormProps {
  content: BoardWithItems;
  header: ReactNode;
}

/** The print options of a board, with a preview of every page. */
export function PrintForm({ content, header }: PrintFormProps): ReactNode {
  const { t } = useTranslation();
  const { adapters, printing } = useServices();
  const { columnWidth } = useLayout();
  const [layout, setLayout] = useState<PrintLayout>('strip');
  const [paperSize, setPaperSize] = useState(() =>
    getDefaultPaperSize(adapters.device.getCountryCode()),
  );
  const printDocument = createPrintDocument(content, { layout, paperSize });
  const sender = useFileSender(request =>
    printing.sendPdf(printDocument, request),
  );

  const options = (
    <>
      <Section title={t('print.layout')}>
        <SegmentedControl
          label={t('print.layout')}
          options={PRINT_LAYOUTS.map(value => ({
            value,
            label: t(`print.layouts.${value}`),
          }))}
          value={layout}
          onChange={setLayout}
        />
        <AppText variant="caption" color="textSecondary">
          {t(`print.layoutHints.${layout}`)}
        </AppText>
      </Section>
      <Section title={t('print.paper')}>
        <SegmentedControl
          label={t('print.paper')}
          options={PAPER_SIZES.map(value => ({
            value,
            label: t(`print.papers.${value}`),
          }))}
          value={paperSize}
          onChange={setPaperSize}
        />
        <AppText variant="caption" color="textSecondary">
          {t('print.hint')}
        </AppText>
      </Section>
    </>
  );

  return (
    <SummaryScreen
      header={header}
      summary={options}
      actions={<SendButtons sender={sender} />}
      listHeader={
        <Section
          title={t('print.preview')}
          detail={t('print.pageCount', { count: printDocument.pages.length })}
        />
      }
      items={printDocument.pages}
      renderItem={(_rows, pageIndex) => (
        <PrintPreview
          printDocument={printDocument}
          pageIndex={pageIndex}
          width={columnWidth}
        />
      )}
    />
  );
}
