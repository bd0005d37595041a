export { arrayText, given } from "../../db/statementValues";
