mod receiving;
mod sending;

use shopbell::adapters::messaging::CarrierMessaging;

use super::messaging::build_messaging;

const INBOUND_PASSWORD: &str = "0123456789abcdef";
const CARRIER_NAMESPACE: &str =
    "http://www.3gpp.org/ftp/Specs/archive/23_series/23.140/schema/REL-5-MM7-1-2";

fn build_client(url: &str) -> CarrierMessaging {
    build_messaging(&[
        &format!("--mm7-url={url}"),
        &format!("--mm7-inbound-password={INBOUND_PASSWORD}"),
        "--mm7-vasp-id=shop&bell",
        "--mm7-username=user",
        "--mm7-password=password",
    ])
    .unwrap()
}

/// Returns an envelope as a carrier on an older schema, with prefixed operations, writes it.
fn build_envelope(operation: &str, children_xml: &str) -> String {
    format!(
        r#"<?xml version="1.0"?>
<soap:Envelope xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/" xmlns:m="{CARRIER_NAMESPACE}">
  <soap:Header><m:TransactionID>a&amp;1</m:TransactionID></soap:Header>
  <soap:Body>
    <m:{operation}><MM7Version>5.3.0</MM7Version>{children_xml}</m:{operation}>
  </soap:Body>
</soap:Envelope>"#
    )
}

/// Returns all the text inside the first element called `name`.
fn get_element_text(xml: &str, name: &str) -> String {
    let document = roxmltree::Document::parse(xml).unwrap();
    let element = document
        .descendants()
        .find(|node| node.tag_name().name() == name)
        .unwrap();
    let text_nodes = element.descendants().filter(|node| node.is_text());
    text_nodes.filter_map(|node| node.text()).collect()
}
