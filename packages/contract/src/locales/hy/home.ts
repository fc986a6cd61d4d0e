export const home = {
  me: 'Ես',
  profiles: 'Ում էջն է բացված',
  need: 'Ի՞նչ է ձեզ պետք այսօր',
  needOf: '{{name}}․ ի՞նչ է պետք',
  consultation: 'Առցանց բժիշկ',
  consultationHint: 'Բժիշկը կզանգի ձեզ',
  earliest: 'Մոտակա ժամը՝ {{when}}',
  noneToday: 'Այսօր ժամ չկա։ Ամենամոտը՝ {{when}}',
  diagnostics: 'Ախտորոշում',
  diagnosticsHint: 'Անալիզներ և հետազոտություններ',
};
