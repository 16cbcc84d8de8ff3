//! The demo business's labels and contacts.

use std::collections::HashMap;

use shopbell::{
    contacts::{
        ContactRequest, LabelRequest, OptionalContactFields, create_contact, create_label,
        set_customer_opt_out,
    },
    db::ids::UserId,
    error::ApiResult,
    phone::RemoteAddress,
    state::AppState,
};

const LABELS: [(&str, &str); 6] = [
    ("Clients", "#3572F0"),
    ("Leads", "#E2620F"),
    ("Service plan", "#2C9A45"),
    ("Commercial", "#8B5CF0"),
    ("Landlords", "#DB4293"),
    ("Suppliers", "#778099"),
];

/// Name, numbers and label names.
#[rustfmt::skip]
const CONTACTS: [(&str, &[&str], &[&str]); 30] = [
    ("Aaron Whitfield", &["+14155550104"], &["Clients"]),
    ("Alice Tanaka", &["+14155550137"], &["Clients", "Service plan"]),
    ("Ana Ruiz", &["+14155550100"], &["Leads"]),
    ("Ben Carter", &["+14155550149"], &["Clients", "Landlords"]),
    ("Bluebird Bakery", &["+14155550152"], &["Commercial"]),
    ("Brad Nolan", &["+14155550195"], &[]),
    ("Carla Mendes", &["+14155550167"], &["Clients"]),
    ("Chris Donovan", &["+15105550141"], &["Clients", "Service plan"]),
    ("Deborah Klein", &["+15105550158"], &["Clients"]),
    ("Élodie Marchand", &["+16505550112"], &["Leads"]),
    ("Frank Russo", &["+16505550127"], &["Landlords"]),
    ("Golden Gate Fixtures", &["+16505550134"], &["Suppliers"]),
    ("Greg Olsen", &["+14155550188"], &["Clients"]),
    ("Hannah Brooks", &["+15105550163"], &["Clients", "Service plan"]),
    ("Ivan Petrov", &["+15105550176"], &["Clients"]),
    ("James Okafor", &["+14155550156"], &["Leads"]),
    ("Keiko Sato", &["+16505550145"], &["Clients"]),
    ("Lena Fischer", &["+14155550163"], &["Clients"]),
    ("Marcus Lee", &["+14155550114"], &["Commercial"]),
    ("Maria Alvarez", &["+14155550118", "+14155550183"], &["Clients", "Service plan"]),
    ("Mission Supply", &["+14155550110"], &["Suppliers"]),
    ("Nina Waters", &["+14155550139"], &[]),
    ("Omar Haddad", &["+14155550172"], &["Clients"]),
    ("Priya Nair", &["+14155550131"], &["Landlords"]),
    ("Rosa Delgado", &["+15105550189"], &["Clients"]),
    ("Sunset Laundry", &["+16505550159"], &["Commercial", "Service plan"]),
    ("Tom Becker", &["+14155550125"], &["Clients"]),
    ("Victor Nguyen", &["+16505550168"], &["Clients"]),
    ("Wendy Park", &["+15105550192"], &["Leads"]),
    ("Zoe Adler", &["+16505550171"], &["Clients"]),
];

const OPTED_OUT_NUMBERS: [&str; 2] = ["+14155550100", "+14155550188"];

pub async fn seed_contacts(state: &AppState, user_id: UserId) -> ApiResult<()> {
    let mut label_id_by_name = HashMap::new();
    for (name, color) in LABELS {
        let request = LabelRequest {
            name: name.into(),
            color: color.into(),
        };
        label_id_by_name.insert(name, create_label(state, user_id, &request).await?.id);
    }
    for (name, phones, label_names) in CONTACTS {
        let label_ids = label_names.iter().map(|name| label_id_by_name[name]);
        let request = ContactRequest {
            name: name.into(),
            phones: phones.iter().map(ToString::to_string).collect(),
            fields: OptionalContactFields {
                label_ids: Some(label_ids.collect()),
                ..build_optional_fields(name)
            },
        };
        create_contact(state, user_id, request).await?;
    }
    let mut transaction = state.begin_transaction().await?;
    for number in OPTED_OUT_NUMBERS {
        let address = RemoteAddress::from(number.to_owned());
        set_customer_opt_out(&mut transaction, user_id, &address, true).await?;
    }
    transaction.commit().await
}

fn build_optional_fields(name: &str) -> OptionalContactFields {
    let (email, notes) = match name {
        "Maria Alvarez" => ("maria@example.com", "Gate code 4471. Dog is friendly."),
        "Marcus Lee" => ("marcus@example.com", "Café opens at 7. Use the side door."),
        "Priya Nair" => ("priya@example.com", "Manages 12 units on Fulton Street."),
        "Tom Becker" => ("", "50-gallon gas heater, installed 2014."),
        _ => ("", ""),
    };
    OptionalContactFields {
        email: Some(email.into()),
        notes: Some(notes.into()),
        vip: Some(["Alice Tanaka", "Marcus Lee", "Maria Alvarez"].contains(&name)),
        muted: Some(["Bluebird Bakery", "Mission Supply"].contains(&name)),
        blocked: (name == "Brad Nolan").then_some(true),
        ..OptionalContactFields::default()
    }
}
