// The package root would add about 600 KB of unused validators to the bundle.
export { ValidateBy } from "class-validator/cjs/decorator/common/ValidateBy";
export { Validator } from "class-validator/cjs/validation/Validator";
