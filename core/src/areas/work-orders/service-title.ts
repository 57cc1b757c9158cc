export const LONGEST_TITLE = 120;
const SEPARATOR = ': ';

function shortened(text: string, most: number): string {
  if (text.length <= most) return text;
  // Half of an emoji is no valid text.
  return `${text.slice(0, most - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

/** The title of a plan's order: "Monthly check: Extinguisher 12". The longer part gives way where both don't fit. */
export function serviceTitle(planTitle: string, machine: string): string {
  const room = LONGEST_TITLE - SEPARATOR.length;
  const name = shortened(machine, Math.max(room / 2, room - planTitle.length));
  return shortened(planTitle, room - name.length) + SEPARATOR + name;
}

/** For a machine's own history, where its name on every line would be noise. */
export const withoutMachine = (orderTitle: string, planTitle: string | undefined): string =>
  planTitle && orderTitle.startsWith(planTitle + SEPARATOR) ? planTitle : orderTitle;
