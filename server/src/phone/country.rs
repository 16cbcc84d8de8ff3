use std::{fmt, str::FromStr};

use diesel::{
    deserialize::{self, FromSql, FromSqlRow},
    pg::{Pg, PgValue},
    sql_types::Text,
};
use rlibphonenumber::Region;

/// An ISO 3166-1 alpha-2 code that has a numbering plan.
#[derive(Clone, Copy, Debug, PartialEq, Eq, FromSqlRow)]
pub struct Country(pub(super) Region);

impl Country {
    pub const US: Self = Self(Region::US);
    pub const CA: Self = Self(Region::CA);
}

#[derive(Debug, thiserror::Error)]
#[error("country is not an ISO 3166-1 alpha-2 code")]
pub struct InvalidCountry;

impl FromStr for Country {
    type Err = InvalidCountry;

    fn from_str(code: &str) -> Result<Self, InvalidCountry> {
        Region::from_code(&code.trim().to_ascii_uppercase())
            .map(Self)
            .map_err(|_| InvalidCountry)
    }
}

impl fmt::Display for Country {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        self.0.fmt(formatter)
    }
}

impl FromSql<Text, Pg> for Country {
    fn from_sql(value: PgValue<'_>) -> deserialize::Result<Self> {
        Ok(str::from_utf8(value.as_bytes())?.parse()?)
    }
}
