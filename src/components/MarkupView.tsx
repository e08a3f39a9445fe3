import { parseMarkup, type Block, type Span, type TextBlockKind, type ValueLookup } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { useColors } from '../hooks/useTheme';
import { AppText, type AppTextProps } from './AppText';
import { Divider } from './Card';
import { Column, EqualColumns } from './Layout';

type TextStyleProps = Pick<AppTextProps, 'size' | 'weight' | 'isCentered'>;

const BLOCK_STYLES: Record<TextBlockKind, TextStyleProps> = {
  title: { size: 'lg', weight: 'bold', isCentered: true },
  heading: { size: 'md', weight: 'bold', isCentered: true },
  subheading: { weight: 'bold' },
  paragraph: {},
};

function SpanText({
  spans,
  getValue,
  ...textStyle
}: TextStyleProps & { spans: readonly Span[]; getValue?: ValueLookup }): ReactElement {
  const missingStyle = { backgroundColor: useColors().tones.warning.background };
  return (
    <AppText {...textStyle}>
      {spans.map(({ text, isBold, isPlaceholder }, index) => {
        const value = isPlaceholder ? getValue?.(text) : text;
        const spanStyle = { ...textStyle, weight: isBold ? 'bold' : textStyle.weight } as const;
        return value === undefined ? (
          <AppText key={index} {...spanStyle} color="warning" style={missingStyle}>{`[${text}]`}</AppText>
        ) : (
          <AppText key={index} {...spanStyle} color={isPlaceholder ? 'primary' : 'text'}>
            {value}
          </AppText>
        );
      })}
    </AppText>
  );
}

function BlockView({ block, getValue }: { block: Block; getValue?: ValueLookup }): ReactElement {
  const renderCells = (cells: readonly Span[][], textStyle: TextStyleProps): ReactElement => (
    <EqualColumns gap="xs">
      {cells.map((spans, index) => (
        <SpanText key={index} spans={spans} getValue={getValue} {...textStyle} />
      ))}
    </EqualColumns>
  );
  switch (block.kind) {
    case 'pageBreak':
      return <Divider />;
    case 'signatures':
      return renderCells(block.cells, { isCentered: true });
    case 'table':
      return (
        <>
          {block.rows.map((cells, index) => (
            <Column key={index} gap="sm">
              {renderCells(cells, { size: 'xs', weight: index === 0 ? 'bold' : 'regular' })}
              <Divider />
            </Column>
          ))}
        </>
      );
    default:
      return <SpanText spans={block.spans} getValue={getValue} {...BLOCK_STYLES[block.kind]} />;
  }
}

/** Shows a form or a draft. It renders text alone, so no content can load an image or open a link. */
export function MarkupView({ markup, getValue }: { markup: string; getValue?: ValueLookup }): ReactElement {
  return (
    <Column gap="sm">
      {parseMarkup(markup).map((block, index) => (
        <BlockView key={index} block={block} getValue={getValue} />
      ))}
    </Column>
  );
}
