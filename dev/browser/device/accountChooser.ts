type Account = { name: string; email: string };

const markup = `
  <form method="dialog" style="display: grid; gap: 12px">
    <h2 style="margin: 0; font: 18px Inter-Bold"></h2>
    <p style="margin: 0">A phone shows its own accounts here. Choose who to be.</p>
    <label>Account name <input name="fullName" value="Sam Rivera" /></label>
    <label>Account address <input name="email" type="email" required value="sam.rivera@gmail.com" /></label>
    <button value="chosen" style="background: #fff; color: #000">Use this account</button>
    <button formnovalidate style="background: none; color: #fff">Cancel</button>
  </form>
  <style>
    #account-chooser { box-sizing: border-box; width: calc(100% - 16px); max-width: none; margin: auto 8px 8px;
      padding: 22px 20px 10px; border: 0; border-radius: 28px; background: #23272e; color: #fff; font: 13px/18px Inter-Regular }
    #account-chooser::backdrop { background: #0008 }
    #account-chooser input { box-sizing: border-box; width: 100%; height: 44px; margin-top: 4px; padding: 0 12px;
      border: 0; border-radius: 10px; background: #3a3f48; color: #fff; font: 16px Inter-Regular }
    #account-chooser button { height: 46px; border: 0; border-radius: 23px; font: 15px Inter-SemiBold; cursor: pointer }
  </style>`;

/** Stands in for the system's sheet of accounts. Null when it is dismissed. */
export const chooseAccount = (title: string) =>
  new Promise<Account | null>(resolve => {
    const dialog = Object.assign(document.createElement('dialog'), {
      id: 'account-chooser',
      ariaLabel: title,
      innerHTML: markup,
    });
    dialog.querySelector('h2')!.textContent = title;
    dialog.onclose = () => {
      const { fullName, email } = dialog.querySelector('form')!;
      dialog.remove();
      resolve(
        dialog.returnValue === 'chosen'
          ? { name: fullName.value, email: email.value }
          : null,
      );
    };
    document.body.append(dialog);
    dialog.showModal();
  });
