import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GroupDraftEditor } from '../../groups/useGroupDraft';
import { useGroupWizard, WIZARD_STEPS } from '../../groups/useGroupWizard';
import { SignedInScreen } from '../account/SignedInScreen';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ScreenTitle } from '../common/ScreenTitle';
import { AreaEditor } from './AreaEditor';
import { DatesStep } from './DatesStep';
import { GroupNameField } from './GroupNameField';

export function GroupWizard({
  editor,
}: {
  editor: GroupDraftEditor;
}): ReactElement {
  const { t } = useTranslation();
  const { step, nameControl, submitName, submitArea, submitGroup } =
    useGroupWizard(editor);
  const overline = t('groups.start.step', {
    position: WIZARD_STEPS.indexOf(step) + 1,
    stepCount: WIZARD_STEPS.length,
  });

  switch (step) {
    case 'name':
      return (
        <SignedInScreen
          title={t('groups.start.title')}
          footer={<Button label={t('account.continue')} onPress={submitName} />}
        >
          <ScreenTitle overline={overline} title={t('groups.name.title')} />
          <GroupNameField
            control={nameControl}
            placeholder={t('groups.name.placeholder')}
            onSubmitEditing={() => submitName()}
          />
          <AppText color="textMuted">{t('groups.name.message')}</AppText>
        </SignedInScreen>
      );
    case 'area':
      return (
        <AreaEditor
          overline={overline}
          area={editor.draft.area}
          submitLabel={t('account.continue')}
          onChange={area => editor.updateDraft({ area })}
          onSubmit={submitArea}
        />
      );
    case 'dates':
      return <DatesStep overline={overline} onSubmit={submitGroup} />;
  }
}
