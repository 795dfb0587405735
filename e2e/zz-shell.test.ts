import { test } from 'vitest';
import { startTestServer } from '../apps/server/src/testing/testServer';
import { axeViolations, openApp, openSignedIn, see } from './support/browser';
test.each([['en','light',390],['fr-CA','dark',360],['en','light',1100]])('%s %s %s', async (locale, colorScheme, width) => {
  const server = await startTestServer(); const user = await server.signUp({locale});
  await server.services.ledgers.write(user.id, async ({draft,now}) => { draft.put('link',{id:'b',provider:'sample',institutionName:'Sample Harbor Bank',status:'active',lastSyncAt:now}); draft.put('link',{id:'c',provider:'sample',institutionName:'Caisse Érable (exemple)',status:'needs_reauth',lastSyncAt:now-9e8}); });
  await server.addRows(user, [['2026-11-02',5000,'ACME PAYROLL']], {linkId:'b',name:'Everyday Checking',balanceCents:1234567});
  await server.addRows(user, [], {id:'k',linkId:'b',name:'Rewards Visa',type:'credit',mask:'4242',balanceCents:-84210,includeInRate:false});
  await server.addRows(user, [], {id:'k2',linkId:'c',name:'Épargne à intérêt élevé',type:'savings',currency:'CAD',balanceCents:18421000});
  await server.addRows(user, [], {id:'f',name:'Chase card',type:'credit'});
  const o={colorScheme,viewport:{width,height:844},locale};
  const shot=async(p,n)=>{await p.waitForTimeout(400); await p.screenshot({path:`/tmp/shell-scratch/${width}-${n}.png`}); const v=await axeViolations(p); if(v.length)console.log(n,v)};
  const w=await openApp(server,o); await w.getByRole('button',{name:/Sign up|Inscrivez/}).click(); await w.getByRole('button',{name:/Create|Créer/}).click(); await shot(w,0);
  const page = await openSignedIn(server, user, {path:'/app/accounts',...o});
  await see(page,'Rewards Visa'); await shot(page,1);
  await page.getByText('Chase card').click(); await page.context().setOffline(true); await page.getByRole('switch').last().focus(); await page.keyboard.press('Space'); await shot(page,2);
  await page.getByRole('button',{name:/this account|ce compte/}).click(); await shot(page,3);
  await page.getByRole('button',{name:/^(Unlink|Dissocier)$/}).click(); await page.getByRole('alert').waitFor(); await shot(page,4); await page.keyboard.press('Escape'); await page.getByRole('button',{name:/Refresh|Actualiser/}).click(); await shot(page,5);
});
