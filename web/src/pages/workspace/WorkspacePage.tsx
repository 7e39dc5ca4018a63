import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {object} from 'yup';
import {profileQuery, updateWorkspace, useProfile} from '../../api/profile';
import {ApiForm} from '../../components/ApiForm';
import {Card, CardColumns} from '../../components/Card';
import {SelectField, TextField} from '../../components/Field';
import {LeaveGuard} from '../../components/LeaveGuard';
import {Page} from '../../components/Page';
import {useToast} from '../../components/Toast';
import {nameSchema} from '../../utils/validation';
import {PlanCard} from './PlanCard';

const schema = object({name: nameSchema});
const currencyNames = new Intl.DisplayNames('en', {type: 'currency'});

/** The browser's list can lack the stored value, such as UTC or another name of the same zone. */
function listOptions(
  kind: 'timeZone' | 'currency',
  ...extraValues: string[]
): string[] {
  return [...new Set([...Intl.supportedValuesOf(kind), ...extraValues])].sort();
}

export function WorkspacePage() {
  const {name, timeZone, currency} = useProfile().workspace;
  const queryClient = useQueryClient();
  const showToast = useToast();
  const [savedValues, setSavedValues] = useState({name, timeZone, currency});

  async function saveChanges(values: typeof savedValues) {
    // Only edited fields are sent, so that another admin's change to the others stays.
    const changes = Object.entries(values).filter(
      ([key, value]) => value !== savedValues[key as keyof typeof values],
    );
    await updateWorkspace(Object.fromEntries(changes));
    setSavedValues(values);
    await queryClient.invalidateQueries(profileQuery);
    showToast('Workspace saved');
  }

  return (
    <Page
      title="Workspace"
      description="Settings that apply to the whole team.">
      <CardColumns>
        <Card title="Details">
          <ApiForm
            initialValues={savedValues}
            schema={schema}
            submitLabel="Save changes"
            onSubmit={saveChanges}>
            <TextField name="name" label="Workspace name" />
            <SelectField
              name="timeZone"
              label="Time zone"
              hint="Decides what counts as today, and when reminders go out.">
              {listOptions('timeZone', 'UTC', savedValues.timeZone).map(
                zone => (
                  <option key={zone} value={zone}>
                    {zone.replaceAll('_', ' ')}
                  </option>
                ),
              )}
            </SelectField>
            <SelectField
              name="currency"
              label="Currency"
              hint="Changing it doesn’t convert any amounts.">
              {listOptions('currency', savedValues.currency).map(code => (
                <option key={code} value={code}>
                  {code} · {currencyNames.of(code)}
                </option>
              ))}
            </SelectField>
            <LeaveGuard />
          </ApiForm>
        </Card>
        <PlanCard />
      </CardColumns>
    </Page>
  );
}
