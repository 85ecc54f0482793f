import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getDefaultPaperSize,
  PAPER_SIZES,
  PRINT_LAYOUTS,
  type PrintLayout,
} from '../../domain/print';
import type { BoardWithItems } from '../../domain/types';
import { useFileSender } from '../../hooks/useFileSender';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { createPrintDocument } from '../../services/print/printDocument';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Columns } from '../Columns';
import { PrintPreview } from '../PrintPreview';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { SegmentedControl } from '../SegmentedControl';
import { SendButtons } from '../SendButtons';

interface PrintFormProps {
  content: BoardWithItems;
  header: ReactNode;
}

const MAX_PREVIEW_WIDTH = 420;

/** The print options of a board, with a preview of every page. */
export function PrintForm({ content, header }: PrintFormProps): ReactNode {
  const { t } = useTranslation();
  const { adapters, printing } = useServices();
  const { contentWidth, isWide } = useLayout();
  const [layout, setLayout] = useState<PrintLayout>('strip');
  const [paperSize, setPaperSize] = useState(() =>
    getDefaultPaperSize(adapters.device.getCountryCode()),
  );
  const printDocument = createPrintDocument(content, { layout, paperSize });
  const sender = useFileSender(request =>
    printing.sendPdf(printDocument, request),
  );
  const columnWidth = isWide ? (contentWidth - spacing.lg) / 2 : contentWidth;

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
  const preview = (
    <Section
      title={t('print.preview')}
      detail={t('print.pageCount', { count: printDocument.pages.length })}
    >
      <View style={styles.pages}>
        {printDocument.pages.map((_rows, pageIndex) => (
          <PrintPreview
            key={pageIndex}
            printDocument={printDocument}
            pageIndex={pageIndex}
            width={Math.min(columnWidth, MAX_PREVIEW_WIDTH)}
          />
        ))}
      </View>
    </Section>
  );

  return (
    <Screen
      isScrollable
      header={header}
      footer={<SendButtons sender={sender} />}
    >
      <Columns first={options} second={preview} />
    </Screen>
  );
}

const styles = StyleSheet.create({ pages: { gap: spacing.md } });
