use super::queries::find_unavailable_numbers;
use crate::{
    businesses::get_country,
    db::ids::UserId,
    error::{ApiError, ApiResult},
    providers::numbers::{AvailableNumber, NumberQuery},
    state::AppState,
    text::{check_length, fold_for_search},
};

const MAX_AREA_LENGTH: usize = 100;
const MAX_RESULT_COUNT: usize = 20;
/// More than the result count, because reserved candidates are dropped.
const MAX_CANDIDATE_COUNT: usize = 500;

pub async fn search_available_numbers(
    state: &AppState,
    user_id: UserId,
    area: &str,
) -> ApiResult<Vec<AvailableNumber>> {
    check_length("area", area, MAX_AREA_LENGTH)?;
    let country = get_country(&mut *state.get_connection().await?, user_id).await?;
    let mut candidates = state
        .providers
        .numbers
        .search_numbers(country, &parse_query(area), MAX_CANDIDATE_COUNT)
        .await
        .map_err(|error| ApiError::service_unavailable("carrier", error))?;

    let numbers: Vec<_> = candidates.iter().map(|candidate| &candidate.e164).collect();
    let mut connection = state.get_connection().await?;
    let unavailable_numbers =
        find_unavailable_numbers(&mut connection, user_id, &numbers, state.now()).await?;
    candidates.retain(|candidate| !unavailable_numbers.contains(&candidate.e164));
    candidates.truncate(MAX_RESULT_COUNT);
    Ok(candidates)
}

fn parse_query(area: &str) -> NumberQuery {
    let area = fold_for_search(area);
    if area.chars().any(char::is_alphabetic) {
        let city = area.split(',').next().unwrap_or_default();
        return NumberQuery::City(city.trim().to_owned());
    }
    let digits: String = area.chars().filter(char::is_ascii_digit).collect();
    // No area code under +1 starts with 1, so a leading 1 is the country code.
    NumberQuery::Prefix(digits.strip_prefix('1').unwrap_or(&digits).to_owned())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn punctuation_and_country_code_are_ignored_in_an_area_code() {
        for area in ["415", " (415) ", "+1 415", "1-415"] {
            assert_eq!(
                parse_query(area),
                NumberQuery::Prefix("415".into()),
                "{area}"
            );
        }
    }

    #[test]
    fn case_accents_and_region_are_ignored_in_a_city() {
        assert_eq!(
            parse_query(" MONTRÉAL , Quebec"),
            NumberQuery::City("montreal".into())
        );
    }
}
