export type Call<Input, Output = null> = { input: Input; output: Output };
