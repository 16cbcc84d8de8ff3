use super::{
    client::{Customer, SquareClient, SquareError},
    connection::{disconnect_if_unauthorized, get_access_token, refresh_access_token},
};
use crate::{
    contacts::ImportRecord,
    db::ids::UserId,
    error::{ApiError, ApiResult},
    http::pagination::Page,
    state::AppState,
    text::normalize_line,
};

/// Reads one page of the owner's Square customers. It stores no contact.
pub async fn fetch_customer_page(
    state: &AppState,
    user_id: UserId,
    cursor: Option<&str>,
) -> ApiResult<Page<ImportRecord>> {
    let client = SquareClient::from_config(&state.config)?;
    let access_token = get_access_token(state, user_id).await?;
    let mut result = client.search_customers(&access_token, cursor).await;
    if let Err(SquareError::Unauthorized) = result {
        let access_token = refresh_access_token(state, user_id).await?;
        result = client.search_customers(&access_token, cursor).await;
    }
    if cursor.is_some() && matches!(result, Err(SquareError::Rejected(_))) {
        return Err(ApiError::invalid_request("cursor is invalid or expired"));
    }
    let page = disconnect_if_unauthorized(state, user_id, result).await?;
    Ok(Page {
        items: page.customers.into_iter().map(convert_customer).collect(),
        next_cursor: page.cursor,
    })
}

fn convert_customer(customer: Customer) -> ImportRecord {
    let person_name = [customer.given_name, customer.family_name]
        .map(Option::unwrap_or_default)
        .join(" ");
    let name = [Some(person_name), customer.company_name, customer.nickname]
        .into_iter()
        .flatten()
        .map(|name| normalize_line(&name))
        .find(|name| !name.is_empty());
    ImportRecord {
        name,
        phones: Vec::from_iter(customer.phone_number),
        email: customer.email_address,
        external_id: customer.id,
    }
}
