import { type ReactNode, useState } from 'react';

import { HealthStep } from './HealthStep';
import { HomeStep } from './HomeStep';
import type { OnboardingStep } from './StepIndicator';
import { WelcomeStep } from './WelcomeStep';
import { useUpdateSettings } from '../../state/use-update-settings';

export function OnboardingScreen(): ReactNode {
  const [step, setStep] = useState<OnboardingStep>('welcome');
  const updateSettings = useUpdateSettings();
  switch (step) {
    case 'welcome':
      return <WelcomeStep onContinue={() => setStep('health')} />;
    case 'health':
      return <HealthStep onBack={() => setStep('welcome')} onContinue={() => setStep('home')} />;
    case 'home':
      return (
        <HomeStep
          onBack={() => setStep('health')}
          onContinue={() => updateSettings({ isOnboarded: true })}
        />
      );
  }
}
