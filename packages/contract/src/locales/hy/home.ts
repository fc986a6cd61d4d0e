export const home = {
  me: 'Ես',
  profiles: 'Ում էջը',
  need: 'Ի՞նչ է ձեզ պետք այսօր',
  needOf: '{{name}}․ ի՞նչ է պետք',
  consultation: 'Խորհուրդ',
  consultationHint: 'Բժիշկը կզանգի ձեզ',
  earliest: 'Ամենամոտը՝ {{when}}',
  diagnostics: 'Հետազոտում',
  diagnosticsHint: 'Անալիզներ և զննումներ',
};
