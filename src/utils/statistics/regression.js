import { sumProducts } from "./sums";

const MAX_AUTOCORRELATION = 0.95;

// Returns the least-squares residuals of values on predictor.
function computeResiduals(values, predictor) {
  const coefficient = sumProducts(values, predictor) / sumProducts(predictor, predictor);
  return values.map((value, index) => value - coefficient * predictor[index]);
}

// Least squares of response on the intercept and predictor columns.
function fitLeastSquares({ response, predictor, intercept }) {
  const centeredResponse = computeResiduals(response, intercept);
  const centeredPredictor = computeResiduals(predictor, intercept);
  const predictorSumOfSquares = sumProducts(centeredPredictor, centeredPredictor);
  const residuals = computeResiduals(centeredResponse, centeredPredictor);
  const degreesOfFreedom = response.length - 2;
  return {
    slope: sumProducts(centeredResponse, centeredPredictor) / predictorSumOfSquares,
    standardError: Math.sqrt(sumProducts(residuals, residuals) / degreesOfFreedom / predictorSumOfSquares),
    degreesOfFreedom,
    residuals,
  };
}

// The lag-1 autocorrelation, limited to the range 0 to MAX_AUTOCORRELATION.
function estimateAutocorrelation(residuals) {
  const sumOfSquares = sumProducts(residuals, residuals);
  if (sumOfSquares === 0) return 0;
  const sampleValue = sumProducts(residuals.slice(1), residuals) / sumOfSquares;
  // The sample value is noisy and biased low, and an underestimate makes runs look significant, so one standard error is added.
  const standardError = 1 / Math.sqrt(residuals.length);
  return Math.min(MAX_AUTOCORRELATION, Math.max(0, sampleValue + standardError));
}

// The Prais-Winsten transform: removes from each value the part that the previous value predicts.
function removeAutocorrelation(values, autocorrelation) {
  return values.map((value, index) => (index === 0 ? value * Math.sqrt(1 - autocorrelation ** 2) : value - autocorrelation * values[index - 1]));
}

// Two-sided. Converts tStatistic to an approximate z-score, then takes the Mills ratio upper bound of the normal tail.
function approximatePValue(tStatistic, degreesOfFreedom) {
  const zScore = Math.sqrt((degreesOfFreedom - 0.5) * Math.log(1 + tStatistic ** 2 / degreesOfFreedom));
  const density = Math.exp(-(zScore ** 2) / 2) / Math.sqrt(2 * Math.PI);
  return Math.min(1, (2 * density) / zScore);
}

// Regresses the time series response on predictor, with AR(1) errors. predictor must not be constant. Returns { slope, pValue }.
export function testAssociation(response, predictor) {
  const intercept = response.map(() => 1);
  const autocorrelation = estimateAutocorrelation(fitLeastSquares({ response, predictor, intercept }).residuals);
  const { slope, standardError, degreesOfFreedom } = fitLeastSquares({
    response: removeAutocorrelation(response, autocorrelation),
    predictor: removeAutocorrelation(predictor, autocorrelation),
    intercept: removeAutocorrelation(intercept, autocorrelation),
  });
  // A constant response has a slope and a standardError of 0.
  return { slope, pValue: slope === 0 ? 1 : approximatePValue(slope / standardError, degreesOfFreedom) };
}
