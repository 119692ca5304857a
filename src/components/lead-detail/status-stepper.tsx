import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { isOpenStatus, LEAD_STATUSES, STATUS_NAMES, type LeadStatus } from '@/domain/lead';
import { useIsTextLarge } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

const STATUS_ICONS: Record<LeadStatus, IconName> = {
  new: 'sparkles',
  contacted: 'chatbubble-ellipses',
  interested: 'flame',
  converted: 'trophy',
  lost: 'close',
};

type StepState = 'passed' | 'current' | 'ahead';

/** Lost is an exit from the pipeline, so a lost lead has passed no step. */
function getStepState(step: LeadStatus, status: LeadStatus): StepState {
  if (step === status) return 'current';
  const isPassed = status !== 'lost' && LEAD_STATUSES.indexOf(step) < LEAD_STATUSES.indexOf(status);
  return isPassed ? 'passed' : 'ahead';
}

function StepMarker({ step, state }: { step: LeadStatus; state: StepState }): ReactNode {
  const { tw, statusColors } = useTheme();
  const { text, container } = statusColors[step];
  const isCurrent = state === 'current';
  return (
    <View style={[tw`rounded-full p-1`, isCurrent && { backgroundColor: container }]}>
      <View
        style={[
          tw`h-7 w-7 items-center justify-center rounded-full`,
          state === 'ahead' ? tw`border border-input-border` : tw`bg-primary`,
          isCurrent && { backgroundColor: text },
        ]}
      >
        <Icon
          name={state === 'passed' ? 'checkmark' : STATUS_ICONS[step]}
          size={15}
          color={state === 'ahead' ? 'textSecondary' : 'onPrimary'}
        />
      </View>
    </View>
  );
}

/** Half of the line between two steps. `fromStep` is the earlier of the two. */
function Connector({ fromStep, status }: { fromStep?: LeadStatus; status: LeadStatus }): ReactNode {
  const { tw } = useTheme();
  const isDrawn = fromStep !== undefined && isOpenStatus(fromStep);
  const color = isDrawn && getStepState(fromStep, status) === 'passed' ? 'primary' : 'border';
  return <View style={tw.style('h-0.5 flex-1', isDrawn && `bg-${color}`)} />;
}

interface StatusStepperProps {
  status: LeadStatus;
  onChange: (status: LeadStatus) => Promise<void>;
}

export function StatusStepper({ status, onChange }: StatusStepperProps): ReactNode {
  const { tw, statusColors } = useTheme();
  const isVertical = useIsTextLarge();
  return (
    <Card
      role="radiogroup"
      aria-label="Status"
      style={isVertical ? tw`px-3 py-2` : tw`flex-row px-1 py-2.5`}
    >
      {LEAD_STATUSES.map((step, index) => {
        const state = getStepState(step, status);
        const marker = <StepMarker step={step} state={state} />;
        return (
          <Touchable
            key={step}
            role="radio"
            aria-checked={state === 'current'}
            label={STATUS_NAMES[step]}
            onPress={() => onChange(step)}
            style={
              isVertical ? tw`min-h-11 flex-row items-center gap-2` : tw`min-w-11 grow items-center`
            }
          >
            {isVertical ? (
              marker
            ) : (
              <View style={tw`flex-row items-center self-stretch`}>
                <Connector fromStep={LEAD_STATUSES[index - 1]} status={status} />
                {marker}
                <Connector fromStep={step} status={status} />
              </View>
            )}
            <Text
              variant="caption"
              color="textSecondary"
              style={state === 'current' && { color: statusColors[step].text }}
            >
              {STATUS_NAMES[step]}
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
}
