import { Text } from '@/components/ui/text';
import { createStyles } from '@/hooks/create-styles';
import { splitHighlights } from '@/lib/reviews/split-highlights';

interface ReviewBodyProps {
  body: string;
  highlightedWords?: string[];
}

export function ReviewBody({ body, highlightedWords = [] }: ReviewBodyProps) {
  const styles = useStyles();
  return (
    <Text>
      {splitHighlights(body, highlightedWords).map(({ text, isHighlighted }, index) =>
        isHighlighted ? (
          <Text
            key={index}
            testID="highlighted-word"
            weight="bold"
            color="primary"
            style={styles.highlight}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  highlight: { backgroundColor: colors.primaryTint },
}));
