import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScoreFactor } from '../types/score';
import { Divider } from './Divider';
import { RuleDetails } from './RuleDetails';

interface Props {
  factors: readonly Pick<ScoreFactor, 'id' | 'rule' | 'points'>[];
}

export function RuleList({ factors }: Props): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {factors.map(({ id, rule, points }, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider />}
          <RuleDetails rule={rule} points={points} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12 },
});
