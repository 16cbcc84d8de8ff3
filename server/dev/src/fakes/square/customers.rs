use serde_json::{Value, json};

#[rustfmt::skip]
const GIVEN_NAMES: [&str; 15] = [
    "Amir", "Bianca", "Caleb", "Dana", "Esther", "Felix", "Grace", "Hugo", "Irene", "Jonah", "Kara",
    "Luis", "Mei", "Noah", "Paula",
];
#[rustfmt::skip]
const FAMILY_NAMES: [&str; 14] = [
    "Abbott", "Bishop", "Castillo", "Dawson", "Ellis", "Foster", "Gupta", "Hughes", "Ibarra",
    "Jensen", "Kowalski", "Lindqvist", "Moreno", "Novak",
];
const AREA_CODES: [u32; 3] = [408, 707, 925];

/// Returns 216 customers, which is three pages. The first six show which fields can be missing.
pub fn build_customers() -> Vec<Value> {
    let mut customers = vec![
        json!({
            "id": "CUST1",
            "given_name": "Ana",
            "family_name": "Ruiz",
            "email_address": "ana@example.com",
            "phone_number": "+14155550100",
        }),
        json!({ "id": "CUST2", "company_name": "Bluebird Bakery", "phone_number": "+1 (415) 555-0152" }),
        json!({ "id": "CUST3", "nickname": "Big Al", "phone_number": "415-555-0191" }),
        json!({ "id": "CUST4", "phone_number": "+1-212-555-0150" }),
        json!({ "id": "CUST5", "given_name": "Adele", "email_address": "adele@example.com" }),
        json!({ "id": "CUST6" }),
    ];
    customers.extend((0..GIVEN_NAMES.len() * FAMILY_NAMES.len()).map(build_generated_customer));
    customers
}

/// The two name lists have coprime lengths, so every index gives another full name.
fn build_generated_customer(index: usize) -> Value {
    json!({
        "id": format!("GENERATED{index}"),
        "given_name": GIVEN_NAMES[index % GIVEN_NAMES.len()],
        "family_name": FAMILY_NAMES[index % FAMILY_NAMES.len()],
        "phone_number": format!("+1-{}-555-01{:02}", AREA_CODES[index / 100], index % 100),
    })
}
