import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, type SectionListRenderItemInfo } from 'react-native';

import { AnsweredRow } from './AnsweredRow';
import { PaintReviewSummary } from './PaintReviewSummary';
import { QuestionSection } from './QuestionSection';
import type { PaintReview } from './usePaintReview';
import { CardSegment, SectionHeader, useContentStyle } from '../../components/primitives';
import type { PaintImportRow } from '../../domain/import/matchPaintEntries';
import type { ReviewRow } from '../../domain/import/paintReview';
import { spacing } from '../../theme/tokens.generated';

interface PaintReviewListProps {
  review: PaintReview;
  onPressRow: (row: PaintImportRow) => void;
}

interface ReviewSection {
  key: 'ambiguous' | 'custom' | 'skipped' | 'matched';
  data: readonly ReviewRow[];
}

const COLLAPSED_MATCH_COUNT = 10;

export function PaintReviewList({ review, onPressRow }: PaintReviewListProps): ReactNode {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const [maxMatchCount, setMaxMatchCount] = useState(COLLAPSED_MATCH_COUNT);
  const { ambiguous = [], custom = [], skipped = [], matched = [] } = review.groups;
  const sections: ReviewSection[] = [
    { key: 'ambiguous', data: ambiguous },
    { key: 'custom', data: custom },
    { key: 'skipped', data: skipped },
    { key: 'matched', data: matched.slice(0, maxMatchCount) },
  ];

  function renderSectionHeader({
    section: { key },
  }: {
    section: ReviewSection;
  }): ReactElement | null {
    if (key === 'ambiguous') return null;
    const isCollapsed = key === 'matched' && matched.length > maxMatchCount;
    return (
      <SectionHeader
        title={t(`importing.review.section.${key}`)}
        action={
          isCollapsed
            ? { label: t('common.seeAll'), onPress: () => setMaxMatchCount(Infinity) }
            : undefined
        }
        style={styles.sectionHeader}
      />
    );
  }

  function renderItem({
    item,
    index,
    section,
  }: SectionListRenderItemInfo<ReviewRow, ReviewSection>): ReactElement {
    return section.key === 'ambiguous' ? (
      <QuestionSection
        {...item}
        onChoosePaint={paint => review.answerRow(item.row, { status: 'matched', paint })}
        onShowOtherAnswers={() => onPressRow(item.row)}
      />
    ) : (
      <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
        <AnsweredRow {...item} onPress={() => onPressRow(item.row)} />
      </CardSegment>
    );
  }

  return (
    <SectionList<ReviewRow, ReviewSection>
      sections={sections.filter(section => section.data.length > 0)}
      keyExtractor={({ row }) => String(row.index)}
      renderItem={renderItem}
      renderSectionHeader={renderSectionHeader}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={<PaintReviewSummary review={review} />}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { marginTop: spacing.lg + spacing.xs, marginBottom: 10 },
});
