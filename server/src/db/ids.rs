//! Newtypes that keep one kind of value from being passed as another.

/// Declares a UUID newtype for JSON, OpenAPI and Diesel.
#[macro_export]
macro_rules! define_id {
    ($name:ident) => {
        #[derive(
            Clone,
            Copy,
            Debug,
            PartialEq,
            Eq,
            PartialOrd,
            Ord,
            Hash,
            serde::Serialize,
            serde::Deserialize,
            utoipa::ToSchema,
            diesel_derive_newtype::DieselNewType,
        )]
        pub struct $name(pub uuid::Uuid);

        impl $name {
            /// Returns a time-ordered ID, which keeps index inserts local.
            pub fn generate_id() -> Self {
                Self(uuid::Uuid::now_v7())
            }
        }

        impl std::fmt::Display for $name {
            fn fmt(&self, formatter: &mut std::fmt::Formatter<'_>) -> std::fmt::Result {
                self.0.fmt(formatter)
            }
        }
    };
}

// IDs that events or several features use. A feature declares its other IDs itself.
define_id!(UserId);
define_id!(SessionId);
define_id!(ContactId);
define_id!(LabelId);
define_id!(ThreadId);
define_id!(MessageId);
define_id!(CallId);
define_id!(VoicemailId);
define_id!(CampaignId);
