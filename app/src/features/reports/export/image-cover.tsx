import { formatPeriod, isPeriodOver } from '@philanthropy/core/reports/periods';
import type { Report } from '@philanthropy/core/reports/schemas';
import { formatCount } from '@philanthropy/core/text/format-count';
import { COVER_PALETTE } from '@philanthropy/core/theme/palette';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatVisibleAmount } from '@/ui/amount';
import { PaletteContext } from '@/ui/theme';
import { imageStyles } from './image-styles';
import { ImageText } from './image-text';

const MAX_HEADLINE_LENGTH = 13;

interface ImageCoverProps {
  report: Report;
  fundName: string | null;
  includesAmounts: boolean;
}

export function ImageCover({ report, fundName, includesAmounts }: ImageCoverProps): ReactNode {
  const grantsText = formatCount(report.grant_count, 'grant');
  const nonprofitsText = formatCount(report.nonprofit_count, 'nonprofit');
  const regionsText = formatCount(report.by_region.length, 'region');
  const [headline, lead] = includesAmounts
    ? [
        formatVisibleAmount(report.total_minor, report.currency),
        `given in ${grantsText} to ${nonprofitsText}`,
      ]
    : [grantsText, `to ${nonprofitsText} in ${regionsText}`];

  return (
    <PaletteContext value={COVER_PALETTE}>
      <View style={imageStyles.cover}>
        <View style={imageStyles.masthead}>
          <ImageText variant="name" style={imageStyles.fill}>
            {fundName ?? 'Giving report'}
          </ImageText>
          <ImageText variant="lead" tone="muted">
            {formatPeriod(report)}
            {isPeriodOver(report) ? '' : ' so far'}
          </ImageText>
        </View>
        <View>
          <ImageText variant={headline.length > MAX_HEADLINE_LENGTH ? 'longHeadline' : 'headline'}>
            {headline}
          </ImageText>
          <ImageText variant="lead" tone="muted">
            {lead}
          </ImageText>
        </View>
      </View>
    </PaletteContext>
  );
}
