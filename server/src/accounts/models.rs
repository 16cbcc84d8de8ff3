use serde::Serialize;
use utoipa::ToSchema;

use crate::{
    auth::{SignInProviders, User},
    businesses::Business,
    numbers::PhoneNumber,
    subscriptions::Subscription,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Account {
    pub user: User,
    #[schema(required)]
    pub business: Option<Business>,
    #[schema(required)]
    pub phone_number: Option<PhoneNumber>,
    pub subscription: Subscription,
}

/// The operator's settings that the app shows.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AppConfig {
    /// Ready to display, such as `$14.99/month`.
    pub price: String,
    pub terms_url: String,
    pub privacy_url: String,
    /// ISO 3166-1 alpha-2 codes in which a business can register.
    pub countries: Vec<String>,
    pub sign_in_providers: SignInProviders,
    pub is_square_available: bool,
}
