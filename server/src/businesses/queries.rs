use diesel::prelude::*;
use diesel_async::RunQueryDsl;

use super::Business;
use crate::{
    db::{Connection, ids::UserId, schema::businesses},
    error::{ApiError, ApiResult, ErrorCode},
    phone::Country,
};

pub async fn find_business(
    connection: &mut Connection,
    user_id: UserId,
) -> QueryResult<Option<Business>> {
    businesses::table
        .filter(businesses::user_id.eq(user_id))
        .select(Business::as_select())
        .get_result(connection)
        .await
        .optional()
}

/// Returns the country in which this owner's typed numbers are parsed.
pub async fn get_country(connection: &mut Connection, user_id: UserId) -> ApiResult<Country> {
    businesses::table
        .filter(businesses::user_id.eq(user_id))
        .select(businesses::country)
        .get_result(connection)
        .await
        .optional()?
        .ok_or_else(|| {
            ApiError::new(
                ErrorCode::RegistrationRequired,
                "business is not registered",
            )
        })
}

pub async fn set_timezone(
    connection: &mut Connection,
    user_id: UserId,
    timezone: &str,
) -> QueryResult<usize> {
    diesel::update(businesses::table.filter(businesses::user_id.eq(user_id)))
        .set(businesses::timezone.eq(timezone))
        .execute(connection)
        .await
}

pub async fn set_display_name(
    connection: &mut Connection,
    user_id: UserId,
    display_name: &str,
) -> QueryResult<Business> {
    diesel::update(businesses::table.filter(businesses::user_id.eq(user_id)))
        .set(businesses::display_name.eq(display_name))
        .returning(Business::as_returning())
        .get_result(connection)
        .await
}
