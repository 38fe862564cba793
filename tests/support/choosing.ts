import assert from 'node:assert/strict';
import { eventually } from './wallet';

export async function openData(phone) {
  await phone.tap('Data');
  await phone.sees('Buy data');
  return phone;
}

export const isChosen = (phone, name) =>
  eventually(
    async () => (await phone.control(name).getAttribute('aria-checked')) === 'true',
    `${name} to be chosen`,
  );

export const holdsNumber = (phone, number) =>
  eventually(
    async () => (await phone.field('Phone number').inputValue()) === number,
    `${number} in the field`,
  );

/** Waits until the plan rows, from the top down, match these patterns and there are no more. */
export async function listsPlans(phone, patterns) {
  const rows = () =>
    phone.page
      .getByRole('radio', { name: /₦/ })
      .filter({ visible: true })
      .evaluateAll((nodes) =>
        nodes
          .sort((one, other) => one.getBoundingClientRect().top - other.getBoundingClientRect().top)
          .map((node) => node.innerText.replace(/\s+/g, ' ')),
      );
  const matches = (texts) =>
    texts.length === patterns.length && patterns.every((one, at) => one.test(texts[at]));
  await eventually(async () => matches(await rows())).catch(async () =>
    assert.fail(`Wanted ${patterns.join(', ')} but saw:\n${(await rows()).join('\n')}`),
  );
}
